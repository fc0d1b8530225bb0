/** What each marker of USFM 3 does to the text after it. A level's number is left off, unless it matters. */
const MARKERS = {
  chapter: 'c',
  verse: 'v',
  paragraph: 'p m po pr cls pmo pm pmc pmr pi mi pc ph lit sd',
  line: 'q qm qc qr li lim lh lf tr',
  indent: 'q2 q3 q4 qm2 qm3 qm4 li2 li3 li4 lim2 lim3 lim4',
  stanza: 'b',
  title: 'd qd',
  heading: 's ms sp qa',
  name: 'h toc2',
  /** A paragraph that isn't Scripture. */
  aside:
    'id ide usfm sts rem restore periph toc toca mt mte cl cp cd r mr sr ' +
    'imt imte is ip ipi ipc im imi ipq imq ipr iq ib ili iot io iex ie',
  /** Left out, as far as its closing marker. */
  note: 'f fe ef efe x ex fig rq va vp ca cat fm pro esb',
  gap: 'nb pb tc tcr tcc th thr thc',
  /** Its words stay. */
  style:
    'add addpn bk dc k nd ord pn png qs qac qt sig sls tl wj em bd it bdit no sc sup ' +
    'w wg wh wa wl rb jmp ref ndx xt ts lik liv litl ior iqt',
};

export type MarkerRole = keyof typeof MARKERS;

const ROLES = new Map(
  Object.entries(MARKERS).flatMap(([role, names]) =>
    names.split(' ').map((name) => [name, role as MarkerRole]),
  ),
);

export function roleOf(marker: string): MarkerRole | undefined {
  // A publisher's own markers start with z, and milestones end in -s or -e.
  if (/^z|-[se]$/.test(marker)) return 'style';
  return ROLES.get(marker) ?? ROLES.get(marker.replace(/(?<!^[cv])\d(-\d)?$/, ''));
}
