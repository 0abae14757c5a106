// The native stack and Modal. A pushed screen takes a moment to arrive, and iOS drops what it presents meanwhile.
import { createContext, createElement, use, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

const TRANSITION_MS = 50;
const IsArriving = createContext(false);

export const withTransition = (StackItem) =>
  function ArrivingScreen(props) {
    const [isArriving, setArriving] = useState(true);
    const arrive = useEffectEvent(() => {
      setArriving(false);
      props.onAppear?.();
    });
    useEffect(() => {
      const timer = setTimeout(() => arrive(), TRANSITION_MS);
      return () => clearTimeout(timer);
    }, []);
    return (
      <IsArriving value={isArriving}>
        <StackItem {...props} />
      </IsArriving>
    );
  };

export function Modal(props) {
  const [wasDropped] = useState(use(IsArriving) && Platform.OS === "ios");
  return wasDropped ? null : createElement("Modal", props);
}
