export const capture = async (view, { width }) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  await document.fonts.ready;
  const canvas = await html2canvas(view, { scale: width / view.offsetWidth, useCORS: true, logging: false });
  return canvas.toDataURL('image/png');
};
