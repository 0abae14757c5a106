export const device = {
  sharingTitle: "Sharing your position",
  sharingBody: "The dispatcher sees where you are until the task is completed.",
  noticeChannel: "Tasks and messages",
  /** The reasons that iOS shows in its own permission prompts. */
  usage: {
    location: "Haulpost shows your position on the route and finds road services near you.",
    backgroundLocation:
      "Haulpost shares your position with the dispatcher from Task accepted until Completed, also with the screen off.",
    camera: "Haulpost takes photos of cargo, waybills and incidents for your reports and messages.",
    photos: "Haulpost attaches the photos you choose to your reports and messages.",
    localNetwork: "Haulpost connects to your company's server on this network.",
  },
  startProblems: {
    no_server: {
      title: "This build has no server address",
      hint: "Set EXPO_PUBLIC_SERVER_URL to the server's address, starting with https:// or http://, and build the app again.",
    },
    other_tab: {
      title: "Haulpost is open in another tab",
      hint: "Carry on there, or close that tab and this one takes over.",
    },
    insecure_page: {
      title: "This page needs a secure address",
      hint: "Browsers share a position and guard unsent reports only over https or on localhost. Open Haulpost at such an address.",
    },
  },
};
