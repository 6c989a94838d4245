import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { suggestCategories, type KnowledgeEntryInput } from '@/domain/knowledgeEntry';
import { useKnowledgeCategoriesQuery } from '@/hooks/useKnowledgeQueries';

/** A free-text category, with the existing categories as suggestions. */
export function KnowledgeCategoryField({ form }: { form: UseFormReturn<KnowledgeEntryInput> }): ReactNode {
  const { t } = useTranslation();
  const enteredText = useWatch({ control: form.control, name: 'category' });
  const categories = useKnowledgeCategoriesQuery().data ?? [];

  return (
    <View>
      <TextField
        control={form.control}
        name="category"
        label={t('knowledge.fields.category')}
        placeholder={t('knowledge.placeholders.category')}
      />
      <ChipGroup>
        {suggestCategories(categories, enteredText).map((category) => (
          <Chip
            key={category}
            role="radio"
            label={category}
            isSelected={category === enteredText}
            onPress={() => form.setValue('category', category, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
