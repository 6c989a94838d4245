import { parseDecimalInput } from '../numberInput';

test.each(['1200', '１，２００', '¥1,200', '￥1,200', '\\1,200', '1200円', ' 1200.0 '])(
  'reads "%s" as 1200',
  (text) => {
    expect(parseDecimalInput(text)).toBe('1200');
  },
);

test.each(['', '1e3', '1,5', '0,500', '1.2.3', '0x10', 'Infinity', '12 00'])('rejects "%s"', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});
