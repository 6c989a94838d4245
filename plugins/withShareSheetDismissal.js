const withLaunchCode = require('./withLaunchCode');

const DISMISSAL_SOURCE = `    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main
    ) { _ in
      MainActor.assumeIsolated {
        for case let scene as UIWindowScene in UIApplication.shared.connectedScenes {
          let presented = scene.keyWindow?.rootViewController?.presentedViewController
          if presented is UIActivityViewController {
            presented?.presentingViewController?.dismiss(animated: false)
          }
        }
      }
    }`;

/** The iOS share sheet is above the lock screen, so one that is left open could send data while the app is locked. */
module.exports = function withShareSheetDismissal(config) {
  return withLaunchCode(config, { tag: 'share-sheet-dismissal', source: DISMISSAL_SOURCE });
};
