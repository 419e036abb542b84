import { FormScreen } from '@/screens/forms/FormScreen';
import { SignatureScreen } from '@/screens/forms/SignatureScreen';
import type { SigningRequest } from '@/services/signing/signingSubject';
import { Stack } from '../Stack';

export type FormParamList = {
  /** A form that is not on the phone is fetched from the server and shown read-only. */
  Form: { submissionId: string; isReadOnly?: boolean; fieldId?: string };
  Signature: SigningRequest;
};

export const formRoutes = (
  <>
    <Stack.Screen name="Form" component={FormScreen} />
    {/* A stroke that starts near the edge must not trigger the iOS back gesture. */}
    <Stack.Screen
      name="Signature"
      component={SignatureScreen}
      options={{ gestureEnabled: false }}
    />
  </>
);
