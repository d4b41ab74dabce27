import { expect, test } from 'vitest';
import { parseLinkUrl } from '../../src/formats/links.js';

test.each([
  ['https://example.com/ada', 'https://example.com/ada'],
  [' Example.com/@ada ', 'https://example.com/@ada'],
  ['example.com:8080/tour', 'https://example.com:8080/tour'],
  ['ada@example.com', 'mailto:ada@example.com'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  ' JaVaScRiPt:alert(1)',
  'java\tscript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  'data:text/html,<p>',
  'https://bank.example@example.com',
  '@ada.music',
  'ada',
  '',
])('rejects %j', (text) => {
  expect(parseLinkUrl(text)).toBeNull();
});
