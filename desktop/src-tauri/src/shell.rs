use tauri::plugin::{Builder, TauriPlugin};
use tauri::{AppHandle, Manager, PhysicalRect, Url, Wry};

/// The login item passes this flag, so that the popover stays closed at login.
pub const HIDDEN_FLAG: &str = "--hidden";

#[tauri::command]
pub fn is_hidden_launch() -> bool {
    std::env::args_os().any(|argument| argument == HIDDEN_FLAG)
}

/// Returns `None` on Linux, where the tray host does not report the icon's position.
#[tauri::command]
pub fn get_tray_bounds(app: AppHandle, tray_id: &str) -> tauri::Result<Option<PhysicalRect<i32, u32>>> {
    let rect = app.tray_by_id(tray_id).map_or(Ok(None), |tray| tray.rect())?;
    // The rect is physical already, so the scale factor has no effect.
    Ok(rect.map(|rect| PhysicalRect { position: rect.position.to_physical(1.0), size: rect.size.to_physical(1.0) }))
}

/// Opens `url` in the default browser.
#[tauri::command(async)]
pub fn open_url(url: Url) -> Result<(), String> {
    if url.scheme() != "https" {
        return Err(format!("url {url} is not https"));
    }
    tauri_plugin_opener::open_url(url, None::<&str>).map_err(|error| error.to_string())
}

/// Keeps the webview on the app's own pages. A content security policy does not restrict navigation.
pub fn create_navigation_guard() -> TauriPlugin<Wry> {
    Builder::new("navigation-guard")
        .on_navigation(|webview, url| match &webview.config().build.dev_url {
            Some(dev_url) if tauri::is_dev() => url.origin() == dev_url.origin(),
            _ => url.scheme() == "tauri",
        })
        .build()
}
