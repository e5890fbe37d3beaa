import { chooseAttachAction, expect, test } from './support/links';
import { getVisibleText } from './support/locators';

const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };

/** Draws random pixels, which compress badly: at 4032 × 3024 the file is far over 2 MB. */
async function createPhoto(page, { width = 800, height = 600 } = {}) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const image = new ImageData(size.width, size.height);
      image.data.forEach((_, index) => (image.data[index] = index % 4 === 3 ? 255 : Math.random() * 255));
      canvas.getContext('2d').putImageData(image, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Makes a JPEG display turned by 90°, by inserting an EXIF segment with orientation 6. */
function addOrientation(photo) {
  const exif = Buffer.from(
    'ffe1002245786966' + '00004d4d002a00000008' + '0001011200030000000100060000' + '00000000',
    'hex',
  );
  return { ...photo, buffer: Buffer.concat([photo.buffer.subarray(0, 2), exif, photo.buffer.subarray(2)]) };
}

async function createPhotoRequest(technician, client) {
  const data = { clientId: client.id, kind: 'photo', message: 'Στείλτε μας φωτογραφίες.' };
  const { id, publicUrl } = await (await technician.api.post('/requests', { data })).json();
  const fetchPhotoPaths = async () => (await (await technician.api.get(`/requests/${id}`)).json()).photoPaths;
  return { publicUrl, fetchPhotoPaths };
}

async function sendRequest(thread, actionName) {
  await chooseAttachAction(thread, actionName);
  await thread.getByRole('button', { name: 'Αποστολή με SMS', exact: true }).click();
  await expect(getVisibleText(thread, 'Σε αναμονή')).toBeVisible();
}

async function uploadPhotos(clientPage, files) {
  await clientPage.getByLabel('Συλλογή').setInputFiles(files);
  await clientPage.getByRole('button', { name: `Αποστολή (${files.length})` }).click();
}

/** Taps the thumbnail named `name`, and returns the image in the viewer. */
async function openViewer(thread, name) {
  await thread.getByRole('button', { name }).click();
  return thread.getByRole('dialog').locator(`img[alt="${name}"]`);
}

test('acceptance 7: a photo request shows answered with 3 thumbnails after the client uploads 3 photos', async ({
  thread,
  clientPage,
  openSmsLink,
}) => {
  await sendRequest(thread, 'Ζήτα φωτογραφίες');
  await openSmsLink();

  await uploadPhotos(clientPage, await Promise.all([1, 2, 3].map(() => createPhoto(clientPage))));

  await expect(clientPage.getByText('Λάβαμε 3 φωτογραφίες')).toBeVisible();
  await expect(getVisibleText(thread, 'Απαντήθηκε')).toBeVisible();
  const thumbnails = thread.getByRole('button', { name: /^Φωτογραφία \d από 3$/ }).locator('img');
  await expect
    .poll(() => thumbnails.evaluateAll((images) => images.map((image) => image.naturalWidth)))
    .toEqual([480, 480, 480]);
});

test('a rotated camera photo over 2 MB arrives upright', async ({ technician, client, thread, clientPage }) => {
  await clientPage.goto((await createPhotoRequest(technician, client)).publicUrl);
  const cameraPhoto = addOrientation(await createPhoto(clientPage, { width: 4032, height: 3024 }));
  expect(cameraPhoto.buffer.length).toBeGreaterThan(2 * 1024 * 1024);

  await uploadPhotos(clientPage, [cameraPhoto]);

  await expect(await openViewer(thread, 'Φωτογραφία 1 από 1')).toHaveJSProperty('naturalHeight', 2048);
});

test('the viewer moves from a zoomed photo to the next one', async ({ technician, client, thread, clientPage }) => {
  await clientPage.goto((await createPhotoRequest(technician, client)).publicUrl);
  await uploadPhotos(clientPage, [await createPhoto(clientPage), await createPhoto(clientPage)]);
  const image = await openViewer(thread, 'Φωτογραφία 1 από 2');
  await image.dblclick();
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(900, 0);

  await thread.getByRole('button', { name: 'Επόμενη φωτογραφία' }).click();

  await expect(thread.getByRole('heading', { name: '2 από 2' })).toBeVisible();
});

test('a text file named .jpg is refused and the other photo is kept', async ({ technician, client, clientPage }) => {
  const request = await createPhotoRequest(technician, client);
  await clientPage.goto(request.publicUrl);

  await uploadPhotos(clientPage, [TEXT_FILE, await createPhoto(clientPage)]);

  await expect(clientPage.getByRole('listitem')).toHaveText(['Δεν είναι φωτογραφία.']);
  expect(await request.fetchPhotoPaths()).toHaveLength(1);
});

test('a failed upload keeps the photos for a retry', async ({ technician, client, clientPage }) => {
  await clientPage.goto((await createPhotoRequest(technician, client)).publicUrl);
  await clientPage.context().setOffline(true);
  await uploadPhotos(clientPage, [await createPhoto(clientPage)]);
  await expect(clientPage.getByRole('alert')).toContainText('Η αποστολή δεν ολοκληρώθηκε');

  await clientPage.context().setOffline(false);
  await clientPage.getByRole('button', { name: 'Δοκιμάστε ξανά' }).click();

  await expect(clientPage.getByText('Λάβαμε 1 φωτογραφία')).toBeVisible();
});

test('the page takes five of six photos', async ({ technician, client, clientPage }) => {
  await clientPage.goto((await createPhotoRequest(technician, client)).publicUrl);

  await clientPage.getByLabel('Συλλογή').setInputFiles(Array(6).fill(await createPhoto(clientPage)));

  await expect(clientPage.getByRole('alert')).toContainText('έως 5');
  await expect(clientPage.getByRole('button', { name: 'Αποστολή (5)' })).toBeEnabled();
});

test('a chosen photo can be removed before the upload', async ({ technician, client, clientPage }) => {
  await clientPage.goto((await createPhotoRequest(technician, client)).publicUrl);
  await clientPage.getByLabel('Συλλογή').setInputFiles(Array(5).fill(await createPhoto(clientPage)));

  await clientPage.getByRole('button', { name: 'Αφαίρεση φωτογραφίας' }).first().click();

  await expect(clientPage.getByRole('button', { name: 'Αποστολή (4)' })).toBeEnabled();
});

test.describe('without JavaScript', () => {
  test.use({ isClientScriptEnabled: false });

  test('submitted details fill the empty e-mail and propose the new address', async ({
    technician,
    client,
    thread,
    clientPage,
    openSmsLink,
  }) => {
    const fetchClient = async () => (await technician.api.get(`/clients/${client.id}`)).json();
    await sendRequest(thread, 'Ζήτα στοιχεία');
    await openSmsLink();

    await clientPage.getByLabel('Διεύθυνση').fill('Ερμού 5');
    await clientPage.getByLabel('E-mail').fill('maria@example.com');
    await clientPage.getByRole('button', { name: 'Αποστολή' }).click();

    await expect(clientPage.getByRole('heading')).toHaveText('Λάβαμε τα στοιχεία σας');
    expect(await fetchClient()).toMatchObject({ email: 'maria@example.com', address: 'Αιόλου 12' });
    await thread.getByRole('button', { name: 'Ενημέρωση: Διεύθυνση' }).click();
    await expect.poll(fetchClient).toMatchObject({ address: 'Ερμού 5' });
  });
});
