import { DateIdeasGenerateCreateBody, MePartialUpdateBody } from '../../api/generated/schemas';
import { useSchemaForm } from '../../forms';
import { useCurrentUser, useUpdateCurrentUser } from '../../session';
import { useGenerateIdeas } from './api';

const FORM_SCHEMA = DateIdeasGenerateCreateBody.omit({ coupleId: true }).extend({
  interests: MePartialUpdateBody.shape.interests,
});

/** Budget and city for one generation. A user without interests also saves the chosen ones. */
export function useIdeaForm({ onGenerated }) {
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser({ showsErrors: false });
  const generation = useGenerateIdeas();
  return useSchemaForm({
    schema: FORM_SCHEMA,
    draftKey: 'dateIdeas.request',
    defaultValues: { budget: user.budget, city: user.city, interests: [] },
    async onSubmit({ budget, city, interests }) {
      if (user.interests.length === 0 && interests.length > 0) {
        await updateUser.mutateAsync({ interests });
      }
      await generation.mutateAsync({ coupleId: user.coupleId, budget, city });
      onGenerated();
    },
  });
}
