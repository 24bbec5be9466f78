import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { object } from 'yup';

import { RECORD_COLORS, type Category, type CategoryInput } from '../../domain/category';
import { createTextSchema } from '../../domain/fieldSchemas';
import { validateUniqueName } from '../../domain/namedRecords';
import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { useCreateCategoryMutation, useUpdateCategoryMutation } from '../../store/categoryApi';
import { useAppTheme } from '../../theme/appTheme';
import { IconButton } from '../Button';
import { ColorField, IconField } from '../forms/AppearanceFields';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useLedger } from '../hooks/useLedger';
import { Text } from '../Text';
import { CATEGORY_ICONS } from './categoryIcons';
import { CategoryTile } from './CategoryTile';

export interface RecordFormSheetProps {
  isVisible: boolean;
  /** Receives the new record's id. It replaces the snackbar, which would cover an open form. */
  onCreated?: (id: string) => void;
  /** Adds a delete button, unless the record is built in. */
  onDelete?: () => void;
  onClose: () => void;
}

interface CategoryFormSheetProps extends RecordFormSheetProps {
  type: TransactionType;
  /** The category to edit. Without it the sheet creates one. */
  category?: Category;
}

function chooseLeastUsedColor(categories: readonly Category[]): string {
  const countUses = (color: string) => categories.filter((item) => item.color === color).length;
  return Object.values<string>(RECORD_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

function CategoryPreview({ onDelete }: { onDelete?: () => void }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { values } = useFormikContext<CategoryInput>();
  const name = values.name.trim();
  return (
    <View
      style={tw`flex-row items-center gap-3.5 p-3 rounded-card bg-surface border border-border`}
    >
      <CategoryTile category={values} size={52} isFilled />
      <View style={tw`flex-1`}>
        <Text variant="title" color={name === '' ? 'textMuted' : 'text'} numberOfLines={1}>
          {name || t('common.name')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`categories.kind.${values.type}`)}
        </Text>
      </View>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          size={22}
          color="danger"
          label={t('categories.category.delete')}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

export function CategoryFormSheet({ type, category, onCreated, ...props }: CategoryFormSheetProps) {
  const t = useTranslate();
  const siblings = useLedger().categories.filter((item) => item.type === type);
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();

  async function saveCategory(input: CategoryInput) {
    if (category) {
      await updateCategory({ ...input, id: category.id }).unwrap();
      return { text: t('categories.saved', { name: input.name.trim() }) };
    }
    const { id, name } = await createCategory(input).unwrap();
    return onCreated ? onCreated(id) : { text: t('categories.added', { name }) };
  }

  const initialColor = chooseLeastUsedColor(siblings);
  return (
    <FormSheet<CategoryInput>
      isVisible={props.isVisible}
      title={t(category ? 'categories.category.edit' : 'categories.category.new')}
      saveLabel={t('categories.category.save')}
      initialValues={category ?? { type, name: '', icon: 'pricetag-outline', color: initialColor }}
      validationSchema={object({
        name: createTextSchema((name) => validateUniqueName(name, siblings, category?.id)),
      })}
      onSave={saveCategory}
      onClose={props.onClose}
    >
      <CategoryPreview onDelete={category?.isBuiltIn === false ? props.onDelete : undefined} />
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('categories.category.placeholder')}
        hint={category?.isBuiltIn ? t('categories.builtInNotDeletable') : undefined}
      />
      <ColorField />
      <IconField icons={CATEGORY_ICONS} />
    </FormSheet>
  );
}
