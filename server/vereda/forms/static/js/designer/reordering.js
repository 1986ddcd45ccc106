/* global Sortable */

const HANDLE_SELECTOR = '[data-part="handle"]';

/**
 * Lets the children of `list` be moved by dragging their handle or by pressing keys on it.
 * `onMove(fromIndex, toIndex)` changes the data; rendering it is what moves the element.
 */
export const enableReordering = (list, onMove) => {
  const getIndex = item => [...list.children].indexOf(item);

  Sortable.create(list, {
    handle: HANDLE_SELECTOR,
    ghostClass: 'is-dragging',
    // Pointer events, unlike native dragging, work from a button in every browser.
    forceFallback: true,
    fallbackTolerance: 4,
    onEnd: ({ item, oldIndex, newIndex }) => {
      item.remove();
      list.insertBefore(item, list.children[oldIndex] ?? null);
      onMove(oldIndex, newIndex);
    },
  });

  list.addEventListener('keydown', event => {
    const item = event.target.closest('li');
    if (!event.target.matches(HANDLE_SELECTOR) || item.parentElement !== list) {
      return;
    }
    const index = getIndex(item);
    const lastIndex = list.children.length - 1;
    const toIndex = {
      ArrowUp: index - 1,
      ArrowDown: index + 1,
      Home: 0,
      End: lastIndex,
    }[event.key];
    if (toIndex !== undefined) {
      event.preventDefault();
      onMove(index, Math.max(0, Math.min(toIndex, lastIndex)));
      event.target.scrollIntoView({ block: 'nearest' });
    }
  });
};
