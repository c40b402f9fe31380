import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useActiveDossier } from '../hooks/care/useActiveDossier';
import { AppointmentScreen } from '../screens/care/appointments/AppointmentScreen';
import { AppointmentsScreen } from '../screens/care/appointments/AppointmentsScreen';
import { DocumentsScreen } from '../screens/care/documents/DocumentsScreen';
import { AccessLogScreen } from '../screens/care/dossier/AccessLogScreen';
import { DossierScreen } from '../screens/care/dossier/DossierScreen';
import { HomeScreen } from '../screens/care/home/HomeScreen';
import { PickerScreen } from '../screens/care/picker/PickerScreen';
import { PracticeScreen } from '../screens/care/practice/PracticeScreen';
import { UrgentScreen } from '../screens/care/practice/UrgentScreen';
import { ScansScreen } from '../screens/care/scans/ScansScreen';
import type { CareStackParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<CareStackParams>();

/** No screen outlives its dossier (`navigationKey`) or its user (sign-out unmounts the tabs). */
export function CareNavigator() {
  const dossier = useActiveDossier();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {dossier ? (
        <Stack.Group navigationKey={dossier.id}>
          <Stack.Screen name="Home" component={HomeScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Appointments" component={AppointmentsScreen} />
          <Stack.Screen name="Appointment" component={AppointmentScreen} />
          <Stack.Screen name="Scans" component={ScansScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Dossier" component={DossierScreen} />
          <Stack.Screen name="AccessLog" component={AccessLogScreen} />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Urgent" component={UrgentScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Picker" component={PickerScreen} options={{ animation: 'fade' }} />
      )}
    </Stack.Navigator>
  );
}
