import type { Deal, Party } from '../../domain/deal/types';
import type { SignatureImage } from '../../services/saveSignature';

export interface SigningPanelProps {
  deal: Deal;
  party: Party;
  isSaving: boolean;
  onSign: (image: SignatureImage) => void;
}
