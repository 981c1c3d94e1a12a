import { useDealEditor } from '../../contexts/DealEditorContext';
import { useToast } from '../../contexts/ToastContext';
import { getPartyName } from '../../domain/deal/party';
import {
  canFillFromProfile,
  fillFromProfile,
  hasOtherSeller,
  replaceSellerWithProfile,
} from '../../domain/form/profileEdits';
import { acceptSuggestedCoSeller, dismissSuggestedCoSeller } from '../../domain/form/scanEdits';
import { useSellerProfile } from '../../hooks/useSellerProfile';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Columns, Notice } from '../ui';

export function FillFromProfileButton() {
  const t = useTranslations();
  const profile = useSellerProfile().data;
  const editForm = useDealEditor((state) => state.editForm);
  const canFill = useDealEditor(({ form }) => profile && canFillFromProfile(form, profile));
  if (!profile || !canFill) return null;
  return (
    <Button
      label={t.review.fillFromProfile}
      icon="person-outline"
      variant="tonal"
      isCompact
      onPress={() => editForm((form) => fillFromProfile(form, profile))}
    />
  );
}

export function OtherSellerNotice() {
  const t = useTranslations();
  const profile = useSellerProfile().data;
  const editForm = useDealEditor((state) => state.editForm);
  const isShown = useDealEditor(({ form }) => profile && hasOtherSeller(form, profile));
  if (!profile || !isShown) return null;
  return (
    <Notice tone="info" message={t.review.otherSeller(getPartyName(profile))}>
      <Button
        label={t.review.replaceWithProfile}
        isCompact
        onPress={() => editForm((form) => replaceSellerWithProfile(form, profile))}
      />
    </Notice>
  );
}

export function CoOwnerNotice() {
  const t = useTranslations();
  const editForm = useDealEditor((state) => state.editForm);
  const coOwnerName = useDealEditor(({ form }) =>
    form.roles.includes('coSeller') ? '' : form.suggestedCoSellerName,
  );
  const showToast = useToast();
  if (coOwnerName === '') return null;

  // The new section is at the end of the form, out of view.
  function addCoOwner() {
    editForm(acceptSuggestedCoSeller);
    showToast(t.review.coOwnerAdded(coOwnerName));
  }

  return (
    <Notice
      tone="info"
      icon="people-outline"
      title={t.review.coOwnerTitle}
      message={t.review.coOwnerMessage(coOwnerName)}
    >
      <Columns>
        <Button label={t.review.addCoOwner} isCompact onPress={addCoOwner} />
        <Button
          label={t.review.dismissCoOwner}
          variant="text"
          isCompact
          onPress={() => editForm(dismissSuggestedCoSeller)}
        />
      </Columns>
    </Notice>
  );
}
