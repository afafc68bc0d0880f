/** An image is downloaded, and a message alone goes to the clipboard. */
export const share = async ({ message, image, fileName = 'kettlehour.png' }) => {
  if (image) Object.assign(document.createElement('a'), { href: image, download: fileName }).click();
  else await navigator.clipboard.writeText(message);
  return true;
};
