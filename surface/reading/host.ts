import type { Emit } from '@protocol';
import type { Point, ViewHost } from './book-view';
import { listenToKeys, listenToWheel } from './key-input';
import { selectInView } from './mouse-selection';
import { showPicture } from './picture';
import { listenToPointer } from './pointer-input';
import { listenToSelection } from './selection-input';
import type { Turner } from './turner';

/** Makes the element that views draw in, and leads all input on it to the open view. */
export function createHost(turner: Turner, emit: Emit): ViewHost {
  const element = document.body.appendChild(
    Object.assign(document.createElement('div'), { className: 'stage' }),
  );
  const listen = (
    owner: Document,
    pressed: HTMLElement | Document,
    toSurface: (x: number, y: number) => Point,
  ) => {
    listenToPointer(pressed, toSurface, turner, emit);
    listenToKeys(owner, turner, emit);
    listenToWheel(owner, toSurface, turner);
    listenToSelection(owner, turner, emit);
  };
  listen(document, element, (x, y) => ({ x, y }));

  return {
    element,
    emit,
    listenTo(frame) {
      const owner = frame.contentDocument as Document;
      selectInView(owner, turner);
      listen(owner, owner, (x, y) => {
        const box = frame.getBoundingClientRect();
        const scale = box.width / frame.offsetWidth;
        return { x: box.x + x * scale, y: box.y + y * scale };
      });
    },
    jump: (move) =>
      turner
        .enqueue(async () => {
          await move();
          if (turner.open) emit('moved', { place: turner.open.view.place(), cause: 'link' });
        })
        .catch(turner.fail),
    failed: turner.fail,
    enlargePicture(url, description) {
      emit('pictureShown', true);
      showPicture(url, description, () => emit('pictureShown', false));
    },
  };
}
