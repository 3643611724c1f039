//! The desktop shell: only the operations that have no JavaScript API in Tauri.

mod atomic_write;
mod directories;
mod shell;
mod wallpaper;

use tauri::{AppHandle, Emitter};

fn request_popover(app: &AppHandle) {
    if let Err(error) = app.emit("popover-requested", ()) {
        eprintln!("Emitting popover-requested failed: {error}");
    }
}

fn main() -> tauri::Result<()> {
    let app = tauri::Builder::default()
        .plugin(tauri_plugin_single_instance::init(|app, _, _| request_popover(app)))
        .plugin(tauri_plugin_autostart::Builder::new().arg(shell::HIDDEN_FLAG).build())
        .plugin(tauri_plugin_dialog::init())
        .plugin(tauri_plugin_fs::init())
        .plugin(shell::create_navigation_guard())
        .invoke_handler(tauri::generate_handler![
            atomic_write::write_file_atomically,
            directories::get_data_directory,
            directories::get_sync_directory,
            directories::pick_sync_directory,
            shell::get_tray_bounds,
            shell::is_hidden_launch,
            shell::open_url,
            wallpaper::set_wallpaper,
        ])
        .setup(|_app| {
            #[cfg(target_os = "macos")]
            _app.set_activation_policy(tauri::ActivationPolicy::Accessory);
            Ok(())
        })
        .build(tauri::generate_context!())?;

    app.run(|_app, _event| {
        // macOS starts no second process when the user opens a running app.
        #[cfg(target_os = "macos")]
        if let tauri::RunEvent::Reopen { .. } = _event {
            request_popover(_app);
        }
    });
    Ok(())
}
