import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FeelingsCreateBody } from '../../api/generated/schemas';
import { useSchemaForm } from '../../forms';
import { useFeelingDraftKey, useFeelingWrites } from './useFeelingWrites';

const FORM_SCHEMA = FeelingsCreateBody.pick({
  emotion: true,
  intensity: true,
  need: true,
  note: true,
});
const DEFAULT_VALUES = { emotion: null, intensity: 3, need: null, note: '' };

/** `useSchemaForm` for a new feeling, with `submitFeeling({ isPrivate })`, which then navigates. */
export function useFeelingForm() {
  const navigation = useNavigation();
  const { createFeeling } = useFeelingWrites();
  const isPrivateRef = useRef(false);

  const form = useSchemaForm({
    schema: FORM_SCHEMA,
    defaultValues: DEFAULT_VALUES,
    draftKey: useFeelingDraftKey(),
    onSubmit(values) {
      const isPrivate = isPrivateRef.current;
      createFeeling({ ...values, isPrivate });
      if (values.need === 'hand' && !isPrivate) navigation.navigate('HelpRequestForm');
      else navigation.goBack();
    },
  });

  function submitFeeling({ isPrivate }) {
    isPrivateRef.current = isPrivate;
    return form.submitForm();
  }

  return { ...form, submitFeeling };
}
