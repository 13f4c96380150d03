const ZOOM = 2.5;

/** Shows a picture over the whole surface. A tap on it looks closer; the next tap, or Escape, puts it away. */
export function showPicture(url: string, description: string, onClose: () => void): void {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: description });
  const image = Object.assign(new Image(), { src: url, alt: description });
  let zoomed = false;
  image.style.cssText = 'width: 100%; height: 100%';

  dialog.addEventListener('click', ({ clientX, clientY }) => {
    const hasDetail = Math.max(image.naturalWidth / innerWidth, image.naturalHeight / innerHeight) > 1;
    if (zoomed || !hasDetail) return dialog.close();
    zoomed = true;
    image.style.cssText = `width: ${ZOOM * 100}%; height: auto; min-height: 100%`;
    dialog.scrollTo(clientX * (ZOOM - 1), (image.height - innerHeight) * (clientY / innerHeight));
  });
  dialog.addEventListener('close', () => {
    dialog.remove();
    onClose();
  });
  dialog.append(image);
  document.body.append(dialog);
  dialog.showModal();
}
