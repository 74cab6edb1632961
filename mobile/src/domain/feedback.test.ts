import { composeFeedbackBody, validateMessage, validateReplyAddress } from './feedback';

test.each(['', '  ', 'name@example.com', " o'name+app@mail.example.org "])(
  'the reply address "%s" is accepted',
  (address) => {
    expect(validateReplyAddress(address)).toBeUndefined();
  },
);

test.each(['name', 'name@example', 'a@example.com, b@example.com'])(
  'the reply address "%s" is refused',
  (address) => {
    expect(validateReplyAddress(address)).toMatch(/^Enter one address/);
  },
);

test('a message of white space is refused', () => {
  expect(validateMessage(' \n')).toBe('Write your message first.');
});

test('a message at the length limit is accepted', () => {
  expect(validateMessage('a'.repeat(2000))).toBeUndefined();
});

test('the body has no reply line without a reply address', () => {
  expect(composeFeedbackBody({ message: 'Hello ', replyAddress: ' ' }, '1.2.3')).toBe(
    'Hello\n\nThereby 1.2.3',
  );
});
