import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ScreenHeader from '../../components/ScreenHeader';
import TextLink from '../../components/TextLink';
import AskForCodeForm from './AskForCodeForm';
import UseCodeForm from './UseCodeForm';
import WelcomeFrame from './WelcomeFrame';

export default function SetPasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const [{ email, asked }, setRequest] = useState({ email: '', asked: false });

  return (
    <WelcomeFrame>
      <ScreenHeader
        eyebrow={`Step ${asked ? 2 : 1} of 2`}
        title={asked ? 'Check your email' : 'Set your password'}
        onBack={() => navigation.goBack()}
      />
      {asked ? (
        <>
          <UseCodeForm email={email} />
          <Card className="px-4 pt-3.5">
            <AppText variant="strong">No email?</AppText>
            <AppText variant="caption" muted>
              Look in your junk folder. If it isn’t there, ask your teacher or programme lead which
              address they have for you.
            </AppText>
            <TextLink
              label="Ask for another code"
              onPress={() => setRequest({ email, asked: false })}
            />
          </Card>
        </>
      ) : (
        <AskForCodeForm
          email={email}
          onAsked={(address) => setRequest({ email: address, asked: true })}
        />
      )}
    </WelcomeFrame>
  );
}
