.player {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  padding: 14px 8px 14px 16px;
}
/* The player in use stays in view while the answers scroll. */
.player.current {
  position: sticky;
  z-index: 1;
  top: 8px;
  border-color: var(--primary);
}
.player-toggle {
  width: 52px;
  height: 52px;
  padding: 0;
  border-radius: 50%;
  font-size: 1.25rem;
}
.player.playing .player-toggle > :first-child,
.player:not(.playing) .player-toggle > :last-child,
.player:not(.started) .player-position {
  display: none;
}
.player-time {
  color: var(--muted);
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}
.player.started .player-duration::before {
  content: ' / ';
}
.player > [role='alert'] {
  width: 100%;
}
.waveform {
  position: relative;
  flex: 1 1 4rem;
  height: var(--target);
  border-radius: 4px;
}
.waveform:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.waveform > * {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
}
.waveform svg {
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-width: 3;
}
.waveform input {
  opacity: 0;
  cursor: pointer;
}
.waveform-played {
  clip-path: inset(0 calc(100% - var(--progress, 0%)) 0 0);
}
.player.started .waveform-remaining {
  opacity: 0.35;
}
.moment-link {
  position: relative;
  flex: none;
  font-variant-numeric: tabular-nums;
}
.moment-link::after {
  position: absolute;
  inset: -11px 0;
  content: '';
}
.moment-link:hover {
  background: var(--primary);
  color: var(--on-primary);
}
@media (width < 30rem) {
  .player {
    gap: 4px 8px;
    padding: 10px 2px 10px 10px;
  }
  .player.started .player-duration {
    display: none;
  }
}
/* A player is laid out as a child of the page, so it can stick for the whole of it. */
.players {
  display: contents;
}
