// Takes the login and password that the dispatcher issued, or leads to registration.
import { text } from "@haulpost/core";
import { Image } from "expo-image";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import APP_ICON from "../../assets/icon.png";
import { client } from "../client";
import { useAttempt } from "../components/use-attempt";
import type { StackProps } from "../navigation/routes";
import { corner, gap, size } from "../theme";
import { AppText, Banner, PageFrame, PillButton, RoundButton, TextField, type InputHandle } from "../ui";

const words = text.common.signIn;

export function SignIn({ navigation }: StackProps<"SignIn">): ReactElement {
  const expired = useStore(client.session.store, (session) => session.expired);
  const [login, setLogin] = useState(expired?.user.login ?? "");
  const [password, setPassword] = useState("");
  const [showsPassword, setShowsPassword] = useState(false);
  const [wasSubmitted, setSubmitted] = useState(false);
  const passwordInput = useRef<InputHandle>(null);
  const attempt = useAttempt();

  const lacksLogin = login.trim() === "";
  const lacksPassword = password === "";
  const submit = (): void => {
    setSubmitted(true);
    if (!lacksLogin && !lacksPassword && !attempt.busy)
      attempt.run(() => client.session.signIn({ login, password }));
  };

  // The problem sits with the button, which stays in view above the keyboard.
  const footer = (
    <>
      {attempt.problem !== null && (
        <Banner tone="danger" icon={CircleAlert} message={attempt.problem} testID="sign-in-problem" />
      )}
      <PillButton label={words.title} busy={attempt.busy} onPress={submit} testID="sign-in" />
    </>
  );

  return (
    <PageFrame footer={footer} testID="sign-in-screen">
      <View style={styles.brand}>
        <Image source={APP_ICON} accessibilityLabel="" style={styles.mark} />
        <AppText variant="title">{text.common.appName}</AppText>
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="pageTitle">
          {words.title}
        </AppText>
        <AppText ink="quiet">{words.intro}</AppText>
      </View>
      {expired && (
        <Banner
          tone="warning"
          icon={Clock}
          title={words.expiredTitle}
          message={words.expired}
          testID="session-expired"
        />
      )}
      <TextField
        label={words.login}
        value={login}
        onChangeText={setLogin}
        error={wasSubmitted && lacksLogin ? words.loginMissing : null}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        testID="sign-in-login"
      />
      <TextField
        ref={passwordInput}
        label={words.password}
        value={password}
        onChangeText={setPassword}
        error={wasSubmitted && lacksPassword ? words.passwordMissing : null}
        secureTextEntry={!showsPassword}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        testID="sign-in-password"
        accessory={
          <RoundButton
            look="plain"
            icon={showsPassword ? EyeOff : Eye}
            label={showsPassword ? words.hidePassword : words.showPassword}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <View style={styles.register}>
        <AppText ink="quiet">{words.registerHint}</AppText>
        <PillButton
          look="plain"
          compact
          label={words.register}
          onPress={() => navigation.navigate("Registration")}
          testID="register"
        />
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: gap.md, marginTop: gap.lg },
  mark: { width: size.target, height: size.target, borderRadius: corner.panel },
  heading: { gap: gap.xs, marginTop: gap.lg, marginBottom: gap.xs },
  register: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
});
