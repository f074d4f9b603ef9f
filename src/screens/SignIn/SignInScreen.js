import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useBottomInset } from '../../components/useBottomInset';
import { useSession } from '../../data/useSession';
import { spacing } from '../../theme/dimensions';
import { HeroScope } from '../../theme/ThemeProvider';
import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { SignInHero } from './SignInHero';
import { SocialSignInButtons } from './SocialSignInButtons';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';

export function SignInScreen() {
  const { signOutMessage } = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();
  const scrollView = useRef(null);

  /** While the keyboard is open, the email form is the end of the content. */
  function revealEmailForm() {
    if (isKeyboardVisible) {
      scrollView.current.scrollToEnd();
    }
  }

  return (
    <HeroScope>
      <ScreenFrame>
        <ScrollView
          ref={scrollView}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onLayout={revealEmailForm}
          onContentSizeChange={revealEmailForm}
          contentContainerStyle={styles.content}
        >
          <SignInHero />
          <Column style={[styles.form, !isKeyboardVisible && { paddingBottom: bottomInset }]}>
            {signOutMessage && <Notice message={signOutMessage} />}
            <EmailForm />
            {!isKeyboardVisible && (
              <>
                <SocialSignInButtons />
                <LegalLinks />
              </>
            )}
          </Column>
        </ScrollView>
      </ScreenFrame>
    </HeroScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
