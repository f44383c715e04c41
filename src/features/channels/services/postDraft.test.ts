import { restoreDraft, type PostDraft } from './postDraft';

const draft: PostDraft = { clientPostId: 'old-id', text: 'The fog lifts ', image: null };

it('keeps the client id of a draft that is not known to be published', () => {
  expect(restoreDraft(draft, undefined, 'new-id')).toEqual(draft);
});

it('drops a draft that was published', () => {
  expect(restoreDraft(draft, { text: 'The fog lifts' }, 'new-id')).toEqual({
    clientPostId: 'new-id',
    text: '',
    image: null,
  });
});

it('gives a new client id to a draft that changed after it was published', () => {
  expect(restoreDraft(draft, { text: 'The fog' }, 'new-id')).toEqual({
    ...draft,
    clientPostId: 'new-id',
  });
});
