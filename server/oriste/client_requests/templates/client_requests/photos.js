// Runs on old Android browsers, so it uses no syntax after ES2017.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITIES = [0.82, 0.6, 0.4];
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;
const PHOTO_ERROR_TEXTS = {
  photo_invalid: 'Δεν είναι φωτογραφία.',
  photo_too_large: 'Πολύ μεγάλο αρχείο.',
  photo_too_many_pixels: 'Πολύ μεγάλη εικόνα.',
  photo_limit_reached: 'Συμπληρώθηκε το όριο.',
};

const form = document.getElementById('photos');
const controls = document.getElementById('controls');
const errorBanner = document.getElementById('error');
const progressBar = document.getElementById('progress');
const submitButton = document.getElementById('submit');
const maxByteCount = Number(form.dataset.maxByteCount);

let remainingCount = Number(form.dataset.remainingCount);
/** Photos that are ready to upload: `{ blob, element }`. A refused photo keeps only its element. */
let pendingPhotos = [];

function showError(text) {
  errorBanner.textContent = text;
  errorBanner.hidden = !text;
}

function showIdle(submitLabel = 'Αποστολή') {
  controls.disabled = false;
  progressBar.hidden = true;
  submitButton.disabled = pendingPhotos.length === 0;
  submitButton.textContent = pendingPhotos.length ? `${submitLabel} (${pendingPhotos.length})` : submitLabel;
}

function showBusy(submitLabel) {
  showError('');
  controls.disabled = true;
  submitButton.disabled = true;
  submitButton.textContent = submitLabel;
}

/** Resolves to null when the browser cannot decode `file`. */
function loadImage(file) {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = (event) => {
      URL.revokeObjectURL(image.src);
      resolve(event.type === 'load' ? image : null);
    };
    image.src = URL.createObjectURL(file);
  });
}

/** Returns `file` unchanged when the browser cannot decode it: the server also reads HEIF. */
async function compressPhoto(file) {
  const image = await loadImage(file);
  if (!image) return file;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  for (const quality of JPEG_QUALITIES) {
    const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    if (blob && blob.size <= maxByteCount) return blob;
  }
  return file;
}

function removePhoto(photo) {
  pendingPhotos = pendingPhotos.filter((other) => other !== photo);
  URL.revokeObjectURL(photo.element.querySelector('img').src);
  photo.element.remove();
}

function refusePhoto(photo, errorCode) {
  pendingPhotos = pendingPhotos.filter((other) => other !== photo);
  photo.element.querySelector('.field-error').textContent = PHOTO_ERROR_TEXTS[errorCode];
}

function addPhoto(blob) {
  const photo = { blob, element: document.getElementById('preview').content.firstElementChild.cloneNode(true) };
  document.getElementById('previews').appendChild(photo.element);
  const image = photo.element.querySelector('img');
  image.onload = () => (image.hidden = false);
  image.src = URL.createObjectURL(blob);
  photo.element.querySelector('button').addEventListener('click', () => {
    removePhoto(photo);
    showError('');
    showIdle();
  });
  pendingPhotos.push(photo);
  if (blob.size === 0) refusePhoto(photo, 'photo_invalid');
  if (blob.size > maxByteCount) refusePhoto(photo, 'photo_too_large');
}

async function handleSelection(event) {
  const files = Array.from(event.target.files);
  event.target.value = '';
  showBusy('Προετοιμασία…');
  // One at a time, because a decoded camera photo takes about 50 MB.
  for (const file of files) {
    if (pendingPhotos.length === remainingCount) {
      showError(`Μπορείτε να στείλετε έως ${remainingCount}. Οι υπόλοιπες δεν προστέθηκαν.`);
      break;
    }
    addPhoto(await compressPhoto(file));
  }
  showIdle();
}

function uploadPhotos() {
  return new Promise((resolve) => {
    const body = new FormData();
    pendingPhotos.forEach((photo) => body.append('photos', photo.blob, 'photo.jpg'));
    const request = new XMLHttpRequest();
    request.open('POST', form.action);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = (event) => (progressBar.value = event.loaded / event.total);
    request.onloadend = () => resolve(request);
    request.send(body);
  });
}

/** The server has stored every photo that `errors` does not name. */
function showRefusals(errors) {
  const uploadedPhotos = pendingPhotos;
  uploadedPhotos.forEach((photo, index) => {
    const error = errors.find(({ attr }) => attr === `photos.${index}`);
    if (error) refusePhoto(photo, error.code);
    else removePhoto(photo);
  });
  const storedCount = uploadedPhotos.length - errors.length;
  remainingCount -= storedCount;
  showError(`Λάβαμε ${storedCount} από ${uploadedPhotos.length}. Δείτε παραπάνω τι δεν στάλθηκε.`);
  showIdle();
}

async function handleSubmit(event) {
  event.preventDefault();
  showBusy('Αποστολή…');
  progressBar.value = 0;
  progressBar.hidden = false;
  const { status, response } = await uploadPhotos();
  const errors = (response && response.errors) || [];
  if (status === 201 || status === 404 || errors.some(({ code }) => code === 'request_expired')) {
    // The reloaded page states the outcome.
    pendingPhotos = [];
    window.location.reload();
  } else if (errors.length && errors.every(({ code }) => code in PHOTO_ERROR_TEXTS)) {
    showRefusals(errors);
  } else {
    const advice = status === 429 ? 'Περιμένετε ένα λεπτό' : 'Ελέγξτε τη σύνδεσή σας';
    showError(`Η αποστολή δεν ολοκληρώθηκε. ${advice} και δοκιμάστε ξανά.`);
    showIdle('Δοκιμάστε ξανά');
  }
}

form.addEventListener('change', handleSelection);
form.addEventListener('submit', handleSubmit);
window.addEventListener('beforeunload', (event) => {
  if (pendingPhotos.length) event.preventDefault();
});
