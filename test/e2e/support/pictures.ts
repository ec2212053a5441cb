import sharp from 'sharp';

/** A red card on a blue table, as a camera would save it, with a place in its metadata. */
export async function cardPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="2400">
    <rect width="2400" height="2400" fill="#2a4d8f"/>
    <rect x="200" y="570" width="2000" height="1260" rx="90" fill="#d8432f"/>
    <circle cx="560" cy="920" r="170" fill="#ffe9b8"/>
    <rect x="390" y="1480" width="1100" height="110" rx="55" fill="#ffe9b8"/></svg>`;
  const photo = sharp(Buffer.from(svg)).withExif({ IFD0: { ImageDescription: 'Taken at home' } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photo.jpeg().toBuffer() };
}
