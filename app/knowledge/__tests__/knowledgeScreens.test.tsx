import { screen } from '@testing-library/react-native';

import { saveTestKnowledgeEntry } from '@/test/builders/library';
import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await saveTestKnowledgeEntry(app.database, {
    title: '白だしの希釈',
    category: '商品情報',
    body: 'お吸い物\n1:9',
  });
  await saveTestKnowledgeEntry(app.database, {
    title: '送料',
    category: 'FAQ',
    body: '最低ロットはありません',
  });
  await app.launch();
  await pressButton('Knowledge');
});

describe('list', () => {
  test('searches the body and highlights the match', async () => {
    await enterText('Search titles and text', 'ろっと');

    expect(screen.getByText('ロット')).toBeOnTheScreen();
    expect(screen.queryByText('白だしの希釈')).toBeNull();
  });

  test('filters by category', async () => {
    await pressControl('radio', '商品情報');

    expect(screen.getByText('白だしの希釈')).toBeOnTheScreen();
    expect(screen.queryByText('送料')).toBeNull();
  });

  test("selects All after the filtered category's last entry is deleted", async () => {
    await pressControl('radio', 'FAQ');
    await pressButton(/^送料/);

    await pressButton('Delete entry');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('reading view', () => {
  beforeEach(() => pressButton(/^白だしの希釈/));

  test('copies the body with its line breaks', async () => {
    await pressButton('Copy text');

    expect(app.services.copyText).toHaveBeenCalledWith('お吸い物\n1:9');
  });

  test('shows an edited body', async () => {
    await pressButton('Edit');
    await enterText('Text', '煮物は1:7');
    await pressButton('Save');

    expect(screen.getByDisplayValue('煮物は1:7')).toHaveProp('readOnly', true);
  });

  test('restores a deleted entry with Undo', async () => {
    await pressButton('Delete entry');
    expect(screen.queryByText('白だしの希釈')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('白だしの希釈')).toBeOnTheScreen();
  });
});

describe('form', () => {
  beforeEach(() => pressButton('Add entry'));

  test('saves an entry in a suggested category', async () => {
    await enterText('Title', '減塩しょうゆ');
    await pressControl('radio', '商品情報');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '減塩しょうゆ, 商品情報' })).toBeOnTheScreen();
  });

  test('narrows the suggestions to the typed text', async () => {
    await enterText('Category', 'ｆａ');

    expect(screen.getByRole('radio')).toHaveAccessibleName('FAQ');
  });

  test('keeps the other suggestions after one is chosen', async () => {
    await pressControl('radio', 'FAQ');

    expect(screen.getByRole('radio', { name: '商品情報' })).not.toBeChecked();
  });

  test('requires a title', async () => {
    await pressButton('Save');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('restores the draft after a restart', async () => {
    await enterText('Text', '入力途中');

    await app.launch();
    for (const label of ['Knowledge', 'Add entry', 'Restore draft']) await pressButton(label);

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('入力途中');
  });
});
