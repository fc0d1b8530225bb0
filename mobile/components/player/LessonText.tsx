import { useState } from 'react';
import { useLinkedBody } from '@/components/bibles/ScriptureScope';
import { EnlargedPicture } from './EnlargedPicture';
import { LessonBody } from './LessonBody';
import type { LessonTextProps } from './lessonDocument';
import type { TextTap } from './textTaps';

/** A lesson's text, with whatever a tap in it has opened. */
export function LessonText(props: LessonTextProps) {
  const [tap, setTap] = useState<TextTap>();
  const [retries, setRetries] = useState(0);

  /** The enlarged view has Retry, and may have fetched a picture that the page lacks. */
  function close() {
    setTap(undefined);
    setRetries(retries + 1);
  }

  const { bodyHtml, openPassage } = useLinkedBody(props);
  const onTap = (tapped: TextTap) => (tapped.kind === 'passage' ? openPassage(tapped.value) : setTap(tapped));
  return (
    <>
      <LessonBody {...props} bodyHtml={bodyHtml} retries={retries} onTap={onTap} />
      {tap?.kind === 'picture' && (
        <EnlargedPicture
          picture={{ key: tap.value, description: tap.title }}
          extraFiles={props.extraFiles}
          onClose={close}
        />
      )}
    </>
  );
}
