/* global AudioWorkletProcessor, registerProcessor */
const BUFFER_SAMPLE_COUNT = 2048;

class CaptureProcessor extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= BUFFER_SAMPLE_COUNT) {
      this.port.postMessage(this.samples.splice(0));
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
