import { appendTranscript } from '@/features/voice/appendTranscript';

test.each([
  ['', 'Hello', 'Hello'],
  ['Room for', 'rent', 'Room for rent'],
  ['Room for ', 'rent', 'Room for rent'],
  ['Sofa.\n', 'Like new.', 'Sofa.\nLike new.'],
  ['单间', '出租', '单间出租'],
  ['出售，', 'iPhone 13', '出售，iPhone 13'],
  ['방을', '찾아요', '방을 찾아요'],
])('%j and %j join as %j', (text, transcript, expected) => {
  expect(appendTranscript(text, transcript)).toBe(expected);
});
