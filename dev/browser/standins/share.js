const download = (href, fileName) => Object.assign(document.createElement('a'), { href, download: fileName }).click();

const urlOf = (text, type) => URL.createObjectURL(new Blob([text], { type }));

/** A file is downloaded, and a message alone goes to the clipboard. */
export const share = async ({ message, image, json, csv, fileName }) => {
  if (image) download(image, fileName);
  else if (json) download(urlOf(json, 'application/json'), fileName);
  else if (csv) download(urlOf(csv, 'text/csv'), fileName);
  else await navigator.clipboard.writeText(message);
  return true;
};
