// Waveform players, and the links that play a recording from a given moment.

const BAR_STEP_PX = 6;
const BAR_WIDTH_PX = 3;

const formatDuration = totalSeconds => {
  const seconds = Math.floor(totalSeconds);
  const padNumber = number => String(number).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const prefix =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`;
  return `${prefix}:${padNumber(seconds % 60)}`;
};

const buildWaveformPath = (peaks, width, height) => {
  const barCount = Math.floor(width / BAR_STEP_PX);
  const maxPeak = Math.max(...peaks, Number.EPSILON);
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.floor(((index + 1) * peaks.length) / barCount);
    const barPeaks = peaks.slice(start, Math.max(end, start + 1));
    const level =
      barPeaks.reduce((sum, peak) => sum + peak, 0) / (barPeaks.length || 1);
    const length = (level / maxPeak) * (height - BAR_WIDTH_PX);
    return `M${(index + 0.5) * BAR_STEP_PX} ${(height - length) / 2}v${length}`;
  }).join('');
};

class WaveformPlayer extends HTMLElement {
  connectedCallback() {
    this.audio = this.querySelector('audio');
    this.slider = this.querySelector('input');
    this.toggle = this.querySelector('button');

    const waveform = this.querySelector('.waveform');
    new ResizeObserver(() => this.drawWaveform(waveform)).observe(waveform);
    this.toggle.addEventListener('click', () =>
      this.audio.paused ? this.play() : this.audio.pause(),
    );
    this.slider.addEventListener('input', () =>
      this.seekTo(this.slider.valueAsNumber),
    );
    ['play', 'pause', 'timeupdate'].forEach(name =>
      this.audio.addEventListener(name, () => this.showProgress()),
    );
  }

  drawWaveform({ clientWidth, clientHeight }) {
    const path = buildWaveformPath(
      JSON.parse(this.dataset.peaks),
      clientWidth,
      clientHeight,
    );
    this.querySelectorAll('.waveform path').forEach(element =>
      element.setAttribute('d', path),
    );
  }

  showProgress() {
    const { currentTime, paused } = this.audio;
    const position = formatDuration(currentTime);
    this.classList.toggle('playing', !paused);
    this.classList.toggle('started', currentTime > 0);
    this.style.setProperty(
      '--progress',
      `${(100 * currentTime) / Number(this.slider.max)}%`,
    );
    this.toggle.ariaLabel = paused
      ? this.dataset.playLabel
      : this.dataset.pauseLabel;
    this.slider.value = currentTime;
    this.slider.ariaValueText = position;
    this.querySelector('.player-position').textContent = position;
  }

  seekTo(seconds) {
    this.audio.currentTime = seconds;
    this.showProgress();
  }

  async play() {
    const errorMessage = this.querySelector('[role="alert"]');
    errorMessage.hidden = true;
    document.querySelectorAll('waveform-player').forEach(player => {
      player.audio.pause();
      player.classList.toggle('current', player === this);
    });
    if (this.audio.error) {
      this.audio.load();
    }
    try {
      await this.audio.play();
    } catch (error) {
      // Pausing before playback has begun rejects with an AbortError, which is no failure.
      errorMessage.hidden = error.name === 'AbortError';
    }
  }
}

customElements.define('waveform-player', WaveformPlayer);

const findMoment = hash => {
  const [, playerId, seconds] =
    hash.match(/^#(recording-[\w-]+)@([\d.]+)$/) ?? [];
  const player = document.getElementById(playerId);
  return player && { player, seconds: Number(seconds) };
};

document.addEventListener('click', event => {
  const link = event.target.closest('a[href^="#recording-"]');
  const moment = link && findMoment(link.hash);
  if (moment) {
    event.preventDefault();
    moment.player.seekTo(moment.seconds);
    moment.player.play();
  }
});

const linkedMoment = findMoment(window.location.hash);
linkedMoment?.player.seekTo(linkedMoment.seconds);
