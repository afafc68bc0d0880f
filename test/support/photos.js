import sharp from 'sharp';

export const plainImage = (width = 600, height = 400, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const photoForm = (bytes) => {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'me.jpg');
  return form;
};

export const anyPhotoForm = async () => photoForm(await plainImage().jpeg().toBuffer());
