import { createEmailUrl, createPhoneUrl } from '../../src/domain/contact-urls';

describe('createPhoneUrl', () => {
  it.each([
    ['(555) 010-0123', 'tel:5550100123'],
    ['+1 555.010.0123', 'tel:+15550100123'],
    ['(+44) 20 7946 0000', 'tel:+442079460000'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['555 0100 ext. 12', 'tel:5550100,12'],
    ['Office 555 0100 or 555 0199', 'tel:5550100'],
    ['555 0100 / 555 0199', 'tel:5550100'],
    ['030/1234567', 'tel:0301234567'],
  ])('converts %s to %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
  });

  it('returns null for text without a number', () => {
    expect(createPhoneUrl('Ask at the gate')).toBeNull();
  });
});

describe('createEmailUrl', () => {
  it('encodes characters that would start a mail header', () => {
    expect(createEmailUrl('r&d+site?cc=x@example.com')).toBe(
      'mailto:r%26d%2Bsite%3Fcc%3Dx@example.com',
    );
  });

  it('returns null for an empty address', () => {
    expect(createEmailUrl('')).toBeNull();
  });
});
