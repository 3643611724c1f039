//! These programs can exit with 0 and change nothing, so every setting is read back.

use std::path::Path;

use tauri::Url;

use super::{WallpaperError, run_command, verify_setting};

const GNOME_SCHEMA: &str = "org.gnome.desktop.background";
const XFCE_CHANNEL: &str = "--channel=xfce4-desktop";
const PLASMA_QUERY: &str = "string:\
    const desktop = desktopForScreen(0);\
    desktop.currentConfigGroup = ['Wallpaper', 'org.kde.image', 'General'];\
    print(desktop.readConfig('Image'));";

pub fn set_wallpaper(path: &Path) -> Result<(), WallpaperError> {
    let current_desktop = std::env::var("XDG_CURRENT_DESKTOP").unwrap_or_default();
    for name in current_desktop.split(':') {
        match name {
            "GNOME" => return set_gnome_wallpaper(path),
            "XFCE" => return set_xfce_wallpaper(path),
            "KDE" => return set_kde_wallpaper(path),
            _ => {}
        }
    }
    Err(WallpaperError::UnsupportedDesktop(current_desktop))
}

fn set_gnome_wallpaper(path: &Path) -> Result<(), WallpaperError> {
    let uri =
        Url::from_file_path(path).map_err(|()| WallpaperError::Failed(format!("path {path:?} is not absolute")))?;
    // A GVariant string literal. The URI encodes `"` and `\`.
    let value = format!("\"{uri}\"");
    for key in ["picture-uri", "picture-uri-dark"] {
        run_command("gsettings", &["set", GNOME_SCHEMA, key, &value])?;
        verify_setting(run_command("gsettings", &["get", GNOME_SCHEMA, key])?, path)?;
    }
    Ok(())
}

/// Xfce has one `last-image` property per monitor and workspace.
fn set_xfce_wallpaper(path: &Path) -> Result<(), WallpaperError> {
    let listing = run_command("xfconf-query", &[XFCE_CHANNEL, "--list"])?;
    let properties: Vec<&str> = listing.lines().filter(|property| property.ends_with("/last-image")).collect();
    if properties.is_empty() {
        return Err(WallpaperError::NotApplied("xfce4-desktop has no last-image property".to_owned()));
    }
    for property in properties {
        run_command("xfconf-query", &[XFCE_CHANNEL, "--property", property, "--set", &path.to_string_lossy()])?;
        verify_setting(run_command("xfconf-query", &[XFCE_CHANNEL, "--property", property])?, path)?;
    }
    Ok(())
}

fn set_kde_wallpaper(path: &Path) -> Result<(), WallpaperError> {
    run_command("plasma-apply-wallpaperimage", &[&path.to_string_lossy()])?;
    let query_arguments = [
        "--session",
        "--print-reply=literal",
        "--dest=org.kde.plasmashell",
        "/PlasmaShell",
        "org.kde.PlasmaShell.evaluateScript",
        PLASMA_QUERY,
    ];
    verify_setting(run_command("dbus-send", &query_arguments)?, path)
}
