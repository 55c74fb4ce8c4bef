import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationEditorScreen } from './MedicationEditorScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    MedicationDetail: { medicationId: string };
    MedicationEditor: { medicationId?: string };
  }
}

export const healthScreens = {
  MedicationDetail: MedicationDetailScreen,
  MedicationEditor: MedicationEditorScreen,
};
