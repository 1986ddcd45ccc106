// Opens a gallery's photos in a dialog, with buttons and arrow keys to move between them.

const STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

const viewer = document.getElementById('photo-viewer');
let links = [];
let photoIndex = 0;

const showPhoto = index => {
  photoIndex = (index + links.length) % links.length;
  const link = links[photoIndex];
  Object.assign(viewer.querySelector('img'), {
    src: link.href,
    alt: link.querySelector('img').alt,
  });
  viewer.querySelector('a').href = link.href;
  viewer.querySelector('output').value = `${photoIndex + 1} / ${links.length}`;
};

document.addEventListener('click', event => {
  const link = event.target.closest('.gallery a');
  if (link) {
    event.preventDefault();
    links = [...link.closest('.gallery').querySelectorAll('a')];
    showPhoto(links.indexOf(link));
    viewer.showModal();
  }
});

viewer
  .querySelectorAll('[data-step]')
  .forEach(button =>
    button.addEventListener('click', () =>
      showPhoto(photoIndex + Number(button.dataset.step)),
    ),
  );

viewer.addEventListener('keydown', event => {
  if (event.key in STEPS_BY_KEY) {
    showPhoto(photoIndex + STEPS_BY_KEY[event.key]);
  }
});
