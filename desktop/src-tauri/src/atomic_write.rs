use std::io::{self, Write};
use std::path::Path;

use percent_encoding::percent_decode;
use tauri::AppHandle;
use tauri::ipc::{InvokeBody, Request};
use tauri_plugin_fs::FsExt;
use tempfile::NamedTempFile;

/// Writes the raw request body to the percent-encoded `path` header. The fs plugin has no fsync.
#[tauri::command(async)]
pub fn write_file_atomically(app: AppHandle, request: Request<'_>) -> tauri::Result<()> {
    let (Some(encoded_path), InvokeBody::Raw(bytes)) = (request.headers().get("path"), request.body()) else {
        return Err(io::Error::other("expected a `path` header and a raw body").into());
    };
    let decoded_path = percent_decode(encoded_path.as_bytes()).decode_utf8().map_err(io::Error::other)?;
    let path = Path::new(decoded_path.as_ref());
    if !app.fs_scope().is_allowed(path) {
        return Err(io::Error::other(format!("path {decoded_path} is outside the file scope")).into());
    }
    Ok(replace_file(path, bytes)?)
}

/// After a crash or power loss `path` holds either its previous content or all of `bytes`.
pub fn replace_file(path: &Path, bytes: &[u8]) -> io::Result<()> {
    let directory = path.parent().ok_or(io::ErrorKind::InvalidInput)?;
    let mut temporary_file = NamedTempFile::new_in(directory)?;
    temporary_file.write_all(bytes)?;
    temporary_file.as_file().sync_all()?;
    temporary_file.persist(path)?;
    Ok(())
}
