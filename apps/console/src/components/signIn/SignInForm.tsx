import { type ReactElement, useState } from "react";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function SignInForm({ knownEmail = "" }: { knownEmail?: string }): ReactElement {
  const [email, setEmail] = useState(knownEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      email={email}
      onSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
