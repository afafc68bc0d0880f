export const capture = async (view, { width, height }) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  await document.fonts.ready;
  const canvas = await html2canvas(view, {
    canvas: Object.assign(document.createElement('canvas'), { width, height }),
    scale: width / view.offsetWidth,
    useCORS: true,
    logging: false,
    // As on a phone, the view is drawn free of whatever scales or clips it on screen.
    onclone: (page, copy) => page.body.replaceChildren(copy),
  });
  return canvas.toDataURL('image/png');
};
