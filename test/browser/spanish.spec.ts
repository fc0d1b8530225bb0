import { newEmail } from '../support/accounts';
import { button, expect, openAs, tab, test, text } from '../support/browser';
import { receiveFile } from '../support/exports';
import { readPdf } from '../support/pdf';
import { addPerson, inviteByLink } from '../support/people';
import { field } from '../support/socialBrowser';
import { englishIn, englishOn, startSpanishChurch } from '../support/spanish';
import { PASSWORD } from '../support/world';

test.describe('in a Mexican browser', () => {
  test.use({ locale: 'es-MX', timezoneId: 'America/Mexico_City' });

  test('a course is taken from invitation to certificate with no English in sight', async ({
    page,
    context,
    world,
  }) => {
    const { church } = await startSpanishChurch(world);
    const { url } = await inviteByLink(church, await addPerson(church, 'Ana Sofía Ibáñez'));
    async function press(name) {
      await expect(button(page, name)).toBeEnabled();
      expect(await englishOn(page), String(name)).toEqual([]);
      await button(page, name).click();
    }

    await page.goto(url);
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await press('Crear cuenta');
    await expect(text(page, /Escribe un correo como/)).toBeVisible();
    await field(page, 'Correo').fill(newEmail());
    await field(page, 'Contraseña').fill(PASSWORD);
    await press('Crear cuenta');
    await field(page, 'Tu nombre').fill('Ana Sofía Ibáñez');
    await press('Continuar');
    await page.getByRole('radio', { name: 'No', exact: true }).click();
    await press('Sí, soy yo');
    await press(/Fundamentos de la fe/);
    await press('Inscribirme');
    await press(/La gracia/);
    await expect(page.frameLocator('iframe').locator('html')).toHaveAttribute('lang', 'es');
    await press('Completar');
    await press('Siguiente lección');
    await press('Completar');
    await expect(text(page, '¡Bien hecho, Ana Sofía Ibáñez!')).toBeVisible();

    const file = await receiveFile(page, () => press('Certificado'));
    const [sheet] = (await readPdf(context, file.bytes)).pages;
    expect(file.name).toBe('Certificado - Fundamentos de la fe.pdf');
    expect(sheet.text).toMatch(/Ana Sofía Ibáñez ha completado el curso.*\d+ de \p{L}+ de \d{4}/u);
    expect(englishIn(sheet.text)).toEqual([]);
  });
});

test.describe('in a British browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Spanish is fetched only once it is chosen, and then lasts offline', async ({
    page,
    context,
    world,
  }) => {
    const [ruth, fetched] = [await world.person(), []];
    context.on('request', (request) => fetched.push(new URL(request.url()).pathname));
    await openAs(page, ruth, '/account');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const wording = await page.locator('template[lang=es]').first().getAttribute('data-wording');
    expect(fetched).not.toContain(wording);

    await page.getByRole('radio', { name: 'Español' }).click();
    await expect(button(page, 'Eliminar mi cuenta')).toBeVisible();
    expect(fetched).toContain(wording);
    await expect.poll(async () => (await ruth.get('/me')).user.locale).toBe('es');
    const manifest = await page.request.get(await page.locator('link[rel=manifest]').getAttribute('href'));
    expect(await manifest.json()).toMatchObject({ lang: 'es', description: 'Crece en la fe, paso a paso.' });
    expect(await page.evaluate(() => caches.has('wording-es'))).toBe(true);

    await context.setOffline(true);
    await page.goto('/');
    await expect(tab(page, 'Catálogo')).toBeVisible();
  });
});
