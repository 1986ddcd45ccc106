"""Synthesises demo recordings: a murmur with the rhythm of speech."""

from io import BytesIO

import numpy as np
import soundfile

SAMPLE_RATE = 16_000
SYLLABLES_PER_SECOND = 4


def synthesize_recording(duration_s: int, seed: int) -> bytes:
    """Return an IMA ADPCM WAV file, the format in which the server stores recordings."""
    random = np.random.default_rng(seed)
    times = np.arange(duration_s * SAMPLE_RATE) / SAMPLE_RATE

    def create_envelope(points_per_second: float, low: float, high: float) -> np.ndarray:
        point_times = np.arange(0, duration_s + 2, 1 / points_per_second)
        return np.interp(times, point_times, random.uniform(low, high, len(point_times)))

    phase = 2 * np.pi * np.cumsum(create_envelope(3, 110, 190)) / SAMPLE_RATE
    voice = np.sin(phase) + 0.5 * np.sin(2 * phase) + 0.3 * np.sin(4 * phase)
    loudness = create_envelope(SYLLABLES_PER_SECOND, -0.2, 1) * create_envelope(0.7, 0.05, 1)

    output = BytesIO()
    samples = 0.4 * voice * loudness.clip(0)
    soundfile.write(output, samples, SAMPLE_RATE, format="WAV", subtype="IMA_ADPCM")
    return output.getvalue()
