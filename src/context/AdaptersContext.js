import { createContext } from "react";

/**
 * What an entry point passes to App. index.js passes src/native; dev/ passes fakes.
 *
 * @typedef {object} Adapters
 * @property {object} authPersistence The Firebase Auth persistence of a remembered session.
 * @property {{ trigger(kind: "selection" | "impact" | "success" | "warning" | "error"): void }} haptics
 * @property {{ maximize(): () => void }} brightness Returns the function that restores it.
 * @property {{ activate(): () => void }} keepAwake Returns the function that deactivates it.
 * @property {{ pickPhoto(): Promise<string | null> }} imagePicker Resolves with a resized JPEG or
 *   PNG in base64, or null if the user cancels. Rejects with `code` "permission" or "unavailable".
 * @property {{ hide(): void }} launchScreen
 * @property {Notifier} notifier
 * @property {PushGateway} pushGateway
 * @property {{ report(error: Error, details?: { componentStack?: string, isFatal?: boolean }): void }} crashReporter
 * @property {React.ComponentType<{ colors: string[], style?: object }>} Gradient Runs at 135°.
 * @property {React.ComponentType<{ value: string, width: number, height: number, color: string, backgroundColor: string }>} Barcode Code 128.
 * @property {React.ComponentType<{ url: string, onLoad(): void, onError(): void, style?: object }>} WebView
 * @property {React.ComponentType<{ isActive: boolean, onScan(code: string): void, onPermissionDenied(): void, style?: object }>} Scanner
 *
 * @typedef {{ id: string, title: string, body: string, url: string }} LocalNotification
 *
 * @typedef {object} Notifier
 * @property {() => Promise<"granted" | "denied" | "undetermined">} getPermission
 * @property {() => Promise<"granted" | "denied">} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(notification: LocalNotification) => Promise<void>} show
 * @property {(notification: LocalNotification, time: number) => Promise<void>} schedule Replaces
 *   a scheduled notification with the same id.
 * @property {() => Promise<string[]>} getScheduledIds
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Removes scheduled and displayed notifications.
 * @property {(handler: (url: string) => void) => () => void} onPress Also reports the notification
 *   that launched the app.
 *
 * @typedef {object} PushGateway
 * @property {() => () => void} register Starts delivery; returns the function that stops it.
 * @property {(handler: (announcement: object) => void) => () => void} onMessage
 * @property {(isEnabled: boolean) => void} setEnabled
 */
const AdaptersContext = createContext(null);

export default AdaptersContext;
