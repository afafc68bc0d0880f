import { writeFile } from 'node:fs/promises';

const RATE = 44100;
const FADE_SEC = 0.006;
const PEAK = 0.95;

// Phone speakers give little below 500 Hz, so the overtones carry a cue over music.
const BEEP = [1, 0.3, 0.45, 0.1, 0.2];
const BRASS = [0.7, 1, 0.9, 0.8, 0.7, 0.6, 0.45, 0.35, 0.25, 0.15];

const tone = (seconds, pitches, overtones = BEEP, releaseSec = 0.04) =>
  Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const partials = pitches.flatMap((hertz) =>
      overtones.map((level, order) => level * Math.sin(2 * Math.PI * hertz * (order + 1) * time)),
    );
    const envelope = Math.min(1, time / FADE_SEC, (seconds - time) / releaseSec);
    return envelope * Math.tanh(partials.reduce((sum, partial) => sum + partial, 0));
  });

const silence = (seconds) => tone(seconds, []);

// Work rises and rest falls, so they differ by shape as well as by pitch.
const CUES = {
  count: [tone(0.16, [880])],
  work: [tone(0.12, [1319]), tone(0.55, [1760])],
  rest: [tone(0.2, [784]), silence(0.05), tone(0.45, [523])],
  horn: [tone(1.6, [349, 440, 523], BRASS, 0.25)],
  halfway: [tone(0.14, [1047]), silence(0.07), tone(0.14, [1047])],
  ten: [tone(0.07, [1319]), silence(0.05), tone(0.07, [1319]), silence(0.05), tone(0.07, [1319])],
};

const toWave = (samples, level) => {
  const gain = (level * 0x7fff) / samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const wave = Buffer.alloc(44 + samples.length * 2);
  wave.write('RIFF', 0);
  wave.writeUInt32LE(wave.length - 8, 4);
  wave.write('WAVEfmt ', 8);
  wave.writeUInt32LE(16, 16);
  wave.writeUInt16LE(1, 20); // PCM
  wave.writeUInt16LE(1, 22); // mono
  wave.writeUInt32LE(RATE, 24);
  wave.writeUInt32LE(RATE * 2, 28);
  wave.writeUInt16LE(2, 32);
  wave.writeUInt16LE(16, 34);
  wave.write('data', 36);
  wave.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wave.writeInt16LE(Math.round(sample * gain), 44 + index * 2));
  return wave;
};

const save = (name, wave) => writeFile(new URL(`../../mobile/assets/sounds/${name}.wav`, import.meta.url), wave);

for (const [name, parts] of Object.entries(CUES)) await save(name, toWave(parts.flat(), PEAK));

// What an iPhone loops between cues: too low and too faint to hear.
await save('quiet', toWave(tone(0.5, [20], [1]), 0.0002));
