//! The webview's file scope is empty at launch. These commands add the two directories that the app needs.

use std::fs;
use std::io;
use std::path::{Path, PathBuf};

use serde::Serialize;
use tauri::{AppHandle, Manager, Window};
use tauri_plugin_dialog::DialogExt;
use tauri_plugin_fs::FsExt;

use crate::atomic_write::replace_file;

/// Relative to the home directory. iCloud Drive creates it; the app never does.
const ICLOUD_CONTAINER: &str = "Library/Mobile Documents/iCloud~app~daubly/Documents";

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SyncDirectory {
    path: PathBuf,
    is_icloud: bool,
}

/// Outside the file scope, so that only the directory picker can widen the scope.
fn get_picked_directory_file(app: &AppHandle) -> tauri::Result<PathBuf> {
    Ok(app.path().app_data_dir()?.join("sync-directory"))
}

fn read_picked_directory(app: &AppHandle) -> tauri::Result<Option<PathBuf>> {
    match fs::read_to_string(get_picked_directory_file(app)?) {
        Ok(path) => Ok(Some(path.into())),
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        Err(error) => Err(error.into()),
    }
}

fn write_picked_directory(app: &AppHandle, path: &Path) -> tauri::Result<()> {
    let text = path.to_str().ok_or_else(|| io::Error::other(format!("path {path:?} is not UTF-8")))?;
    Ok(replace_file(&get_picked_directory_file(app)?, text.as_bytes())?)
}

/// Creates the directory of cards, settings, photos and wallpapers, and adds it to the file scope.
#[tauri::command(async)]
pub fn get_data_directory(app: AppHandle) -> tauri::Result<PathBuf> {
    let path = app.path().app_data_dir()?.join("data");
    fs::create_dir_all(&path)?;
    app.fs_scope().allow_directory(&path, true)?;
    Ok(path)
}

/// Returns the picked directory, or else the iCloud container if it exists, and adds it to the file scope.
#[tauri::command(async)]
pub fn get_sync_directory(app: AppHandle) -> tauri::Result<Option<SyncDirectory>> {
    let container = app.path().home_dir()?.join(ICLOUD_CONTAINER);
    let Some(path) = read_picked_directory(&app)?.or_else(|| container.is_dir().then(|| container.clone())) else {
        return Ok(None);
    };
    app.fs_scope().allow_directory(&path, false)?;
    Ok(Some(SyncDirectory { is_icloud: path == container, path }))
}

/// Returns false if the user cancels the dialog.
#[tauri::command(async)]
pub fn pick_sync_directory(app: AppHandle, window: Window, title: String) -> tauri::Result<bool> {
    let dialog = app.dialog().file().set_parent(&window).set_title(title).set_directory(app.path().home_dir()?);
    let Some(selection) = dialog.blocking_pick_folder() else {
        return Ok(false);
    };
    write_picked_directory(&app, &selection.into_path().map_err(io::Error::other)?)?;
    Ok(true)
}
