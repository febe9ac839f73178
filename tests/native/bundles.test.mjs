import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const PREVIEW_SOURCE_PATTERN = /^\/?(dev|tests)\/|node_modules\/(react-native-web|react-dom)\//;

function readExportedJson(path) {
  return JSON.parse(readFileSync(`build/native/${path}`, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);

  test(`the ${platform} bundle contains the phone adapters`, () => {
    assert.ok(sources.some((source) => /^\/?src\/device\/phoneAdapters\.js$/.test(source)));
  });

  test(`the ${platform} bundle contains no preview code`, () => {
    assert.deepEqual(
      sources.filter((source) => PREVIEW_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
