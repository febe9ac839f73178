import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const WAV_HEADER_LENGTH = 44;
// One second of 16 kHz, 16-bit audio. Chromium plays the file before the recorder has started.
const LEADING_SILENCE = Buffer.alloc(32_000);

/** Writes `text`, spoken by flite, to the WAV file at `outputPath`. */
export function synthesizeSpeech(text, outputPath) {
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', outputPath]);
  const speech = readFileSync(outputPath);
  const padded = Buffer.concat([
    speech.subarray(0, WAV_HEADER_LENGTH),
    LEADING_SILENCE,
    speech.subarray(WAV_HEADER_LENGTH),
  ]);
  padded.writeUInt32LE(padded.length - 8, 4);
  padded.writeUInt32LE(padded.length - WAV_HEADER_LENGTH, WAV_HEADER_LENGTH - 4);
  writeFileSync(outputPath, padded);
}
