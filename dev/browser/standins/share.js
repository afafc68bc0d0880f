const download = (href, fileName) => Object.assign(document.createElement('a'), { href, download: fileName }).click();

/** A file is downloaded, and a message alone goes to the clipboard. */
export const share = async ({ message, image, json, fileName }) => {
  if (image) download(image, fileName);
  else if (json) download(URL.createObjectURL(new Blob([json], { type: 'application/json' })), fileName);
  else await navigator.clipboard.writeText(message);
  return true;
};
