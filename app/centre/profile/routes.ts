import { AreasScreen } from './AreasScreen';
import { ClosedDatesScreen } from './ClosedDatesScreen';
import { HoursScreen } from './HoursScreen';
import { LocationScreen } from './LocationScreen';
import { PhotosScreen } from './PhotosScreen';
import { ServiceFormScreen } from './ServiceFormScreen';
import { ServicesScreen } from './ServicesScreen';
import { StaffFormScreen } from './StaffFormScreen';
import { StaffScreen } from './StaffScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    CentreAreas: undefined;
    CentreClosedDates: undefined;
    CentreHours: undefined;
    CentreLocation: undefined;
    CentrePhotos: undefined;
    CentreServices: undefined;
    CentreServiceForm: { serviceId?: string };
    CentreStaff: undefined;
    CentreStaffForm: { staffId?: string };
  }
}

export const centreEditorScreens = {
  CentreAreas: AreasScreen,
  CentreClosedDates: ClosedDatesScreen,
  CentreHours: HoursScreen,
  CentreLocation: LocationScreen,
  CentrePhotos: PhotosScreen,
  CentreServices: ServicesScreen,
  CentreServiceForm: ServiceFormScreen,
  CentreStaff: StaffScreen,
  CentreStaffForm: StaffFormScreen,
};
