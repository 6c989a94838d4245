import { defineScene } from './defineScene';

function openKnowledge(preview, t) {
  return preview.tapButton(t('knowledge.title'));
}

async function openFirstEntry(preview, t) {
  await openKnowledge(preview, t);
  await preview.tapButton(/^価格改定の伝え方/);
}

defineScene('knowledge-sample', 'sample', openKnowledge);
defineScene('knowledge-empty', 'empty', openKnowledge);
defineScene('knowledge-limits', 'limits', openKnowledge);
defineScene('knowledge-detail', 'sample', openFirstEntry);

defineScene('knowledge-search', 'sample', async (preview, t) => {
  await openKnowledge(preview, t);
  await preview.enterText(t('knowledge.searchPlaceholder'), 'ろっと');
});

defineScene('knowledge-deleted', 'sample', async (preview, t) => {
  await openFirstEntry(preview, t);
  await preview.tapButton(t('knowledge.delete'));
});

defineScene('knowledge-form-error', 'sample', async (preview, t) => {
  await openKnowledge(preview, t);
  await preview.tapButton(t('knowledge.add'));
  await preview.tapButton(t('common.save'));
});
