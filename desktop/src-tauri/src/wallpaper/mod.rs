//! Sets the wallpaper with the desktop environment's own program. No shell interprets the arguments.

mod linux;

use std::path::{Path, PathBuf};
use std::process::Command;

use serde::Serialize;
use tauri::AppHandle;
use tauri_plugin_fs::FsExt;

#[derive(Serialize)]
#[serde(tag = "code", content = "detail", rename_all = "camelCase")]
pub enum WallpaperError {
    /// Holds the value of `XDG_CURRENT_DESKTOP`.
    UnsupportedDesktop(String),
    Failed(String),
    /// Holds the value that was read back.
    NotApplied(String),
}

/// Returns the trimmed standard output.
fn run_command(program: &str, arguments: &[&str]) -> Result<String, WallpaperError> {
    let create_error = |cause: &str| WallpaperError::Failed(format!("{program}: {}", cause.trim()));
    let output = Command::new(program).args(arguments).output().map_err(|error| create_error(&error.to_string()))?;
    if !output.status.success() {
        return Err(create_error(&format!("{} {}", output.status, String::from_utf8_lossy(&output.stderr))));
    }
    Ok(String::from_utf8_lossy(&output.stdout).trim().to_owned())
}

/// Compares only the file name, which is unique and ASCII, because each program escapes a path differently.
fn verify_setting(setting: String, path: &Path) -> Result<(), WallpaperError> {
    match path.file_name() {
        Some(file_name) if setting.contains(file_name.to_string_lossy().as_ref()) => Ok(()),
        _ => Err(WallpaperError::NotApplied(setting)),
    }
}

fn set_macos_wallpaper(path: &Path) -> Result<(), WallpaperError> {
    let script = include_str!("set_wallpaper.jxa");
    run_command("/usr/bin/osascript", &["-l", "JavaScript", "-e", script, &path.to_string_lossy()])?;
    Ok(())
}

#[tauri::command(async)]
pub fn set_wallpaper(app: AppHandle, path: PathBuf) -> Result<(), WallpaperError> {
    if !app.fs_scope().is_allowed(&path) {
        return Err(WallpaperError::Failed(format!("path {path:?} is outside the file scope")));
    }
    if cfg!(target_os = "macos") { set_macos_wallpaper(&path) } else { linux::set_wallpaper(&path) }
}
