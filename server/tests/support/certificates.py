import subprocess

HOST = "127.0.0.1"


def create_certificate(directory):
    """Write a self-signed certificate for HOST, and return its path and its key's."""
    certificate_path, key_path = directory / "fullchain.pem", directory / "privkey.pem"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes"]
    command += ["-subj", f"/CN={HOST}", "-addext", f"subjectAltName=IP:{HOST}"]
    command += ["-out", certificate_path, "-keyout", key_path]
    subprocess.run(command, check=True, capture_output=True)
    return certificate_path, key_path
