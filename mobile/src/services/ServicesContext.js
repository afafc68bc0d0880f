import { createContext, useContext } from 'react';

/**
 * Everything outside the app's own code. An entry point builds it and hands it to App.
 *
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {object} api The server's calls, by resource: see api/index.js.
 * @property {object} realtime The socket: see realtime.js.
 * @property {object} storage An AsyncStorage.
 * @property {PushGateway} [push] Absent in a release, where the inbox, toasts and e-mail carry notifications.
 * @property {Cues} cues
 * @property {Background} background
 * @property {Photos} photos
 * @property {{pick: () => Promise<PickedFile>}} files
 * @property {(view: object, size: {width: number, height: number}) => Promise<string>} capture
 *   A PNG data URI of a mounted view, at that size in pixels.
 * @property {(content: {message?: string, image?: string, json?: string, csv?: string, fileName?: string}) => Promise<boolean>} share
 *   Opens the system share sheet. `image` (a PNG data URI), `json` or `csv` goes as the file `fileName`, extension
 *   included. False when the person cancels.
 * @property {{record: (error: Error) => void}} crashReports
 * @property {() => {language: string, country: string, uses24HourClock: boolean, usesMetricSystem: boolean}} readLocale
 * @property {Views} views
 * @property {{tabs, stack, sidewaysSwipe, inputThatKeepsFocus}} [rendererProps] More props for those parts, where
 *   the renderer is not a phone's.
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<{permission: Permission, token?: string}>} register Asks the person if it must.
 * @property {() => Promise<Permission>} permission Never asks.
 * @property {(handler: (data: object) => void) => () => void} onMessage Hears taps; returns the unsubscribe.
 *   The app listens only once it is idle, so the gateway keeps the tap that launched it until then.
 * @property {(reminder: {id: string, title: string, body: string, at?: number, data: object}) => Promise<void>} schedule
 *   Shows it at `at` (epoch ms), or at once. A known id replaces the earlier one.
 * @property {(id: string) => Promise<void>} withdraw
 *
 * @typedef {'granted' | 'denied' | 'unasked'} Permission
 *
 * @typedef {object} Cues
 * @property {(options: {speaker: boolean}) => Promise<void>} open Loads the sounds and keeps the screen on.
 * @property {(cue: 'count' | 'work' | 'rest' | 'horn' | 'halfway' | 'ten', options: {muted: boolean}) => void} play
 *   Vibrates, and sounds unless muted.
 * @property {(wanted: boolean) => void} holdAudio Keeps the output alive between cues. Call it on every tick.
 * @property {() => void} close Cuts off a cue that still sounds.
 *
 * @typedef {object} Background Timeouts that also fire behind other apps or a lock, between start and stop.
 * @property {() => void} start
 * @property {(callback: () => void, ms: number) => () => void} after Returns the cancel.
 * @property {() => void} stop
 *
 * @typedef {object} Photos
 * @property {(source: 'gallery' | 'camera') => Promise<PickedPhoto>} pick
 *
 * @typedef {object} PickedPhoto
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable'} outcome
 * @property {string} [uri] For an Image.
 * @property {object} [upload] For FormData.append.
 *
 * @typedef {object} PickedFile
 * @property {'picked' | 'cancelled' | 'empty' | 'unavailable'} outcome
 * @property {string} [name]
 * @property {number} [size] In bytes, where it is known.
 * @property {object} [upload] For FormData.append.
 *
 * @typedef {object} Views
 * @property {Function} Gradient `{colors}`: fills its parent from top left to bottom right, with no children.
 * @property {Function} [BoxMap] `{lat, lng, title, style}`. Absent where no map can be shown.
 * @property {Function} DatePicker `{mode: 'date' | 'time', title, value, min, max, onPick, onCancel}`: open while
 *   mounted. Values are YYYY-MM-DD or HH:mm text, so no time zone touches them.
 * @property {Function} TrendLine `{width, height, points: [{x, y}], color, dotFill, showDots}`: a line over a tinted
 *   area. Points are pixels from the top left, in order of x. Axes and touch belong to the caller.
 */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useRendererProps = (part) => useServices().rendererProps?.[part];
