import { createDraft, findResumableDraft } from '../../../src/features/events/domain/drafts';
import { deriveFollowUpTitle } from '../../../src/features/events/domain/eventForm';

describe('findResumableDraft', () => {
  const orderDraft = createDraft({ objectId: 'object-1', workOrderId: 'order-1' }, '2027-03-01');
  const objectDraft = createDraft({ objectId: 'object-1' }, '2027-03-01');
  const drafts = [orderDraft, objectDraft];

  it('returns the latest draft without a preset', () => {
    expect(findResumableDraft(drafts, undefined)).toBe(orderDraft);
  });

  it('returns the draft with the same object and order', () => {
    expect(findResumableDraft(drafts, { objectId: 'object-1' })).toBe(objectDraft);
  });

  it('returns nothing for another object', () => {
    expect(findResumableDraft(drafts, { objectId: 'object-2' })).toBeUndefined();
  });

  it('returns nothing for an offered fault', () => {
    expect(
      findResumableDraft(drafts, { objectId: 'object-1', description: 'Leak' }),
    ).toBeUndefined();
  });
});

describe('deriveFollowUpTitle', () => {
  it('takes the first line', () => {
    expect(deriveFollowUpTitle('Belt is worn\nSeen during the round')).toBe('Belt is worn');
  });

  it('cuts at 120 characters without splitting one', () => {
    expect(deriveFollowUpTitle('🔧'.repeat(121))).toBe('🔧'.repeat(120));
  });
});
