.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 68px;
  height: 68px;
  border-radius: 10px;
  background: var(--primary-soft);
  color: var(--primary);
  object-fit: cover;
}
.table .thumbnail {
  width: 48px;
  height: 48px;
}
.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 8px;
}
.gallery.large {
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 40%), 1fr));
}
.gallery a {
  display: block;
  border-radius: var(--radius);
}
.gallery a:hover {
  filter: brightness(1.1);
}
.gallery img {
  width: 100%;
  border-radius: inherit;
  background: var(--primary-soft);
  aspect-ratio: 1;
  object-fit: cover;
}
.photo-viewer {
  width: min(64rem, 100vw - 16px);
  padding: 8px;
}
.photo-viewer img {
  width: 100%;
  height: min(75dvh, 75vw);
  border-radius: var(--radius);
  background: var(--background);
  object-fit: contain;
}
