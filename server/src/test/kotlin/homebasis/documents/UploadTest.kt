package homebasis.documents

import homebasis.support.buildFile
import homebasis.support.computeSha256
import homebasis.support.listTemporaryFiles
import homebasis.support.refusedFields
import homebasis.support.sharedServer
import homebasis.support.startPausedUpload
import homebasis.support.waitUntil
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe
import java.nio.file.Files
import java.nio.file.attribute.PosixFilePermissions

class UploadTest : FunSpec({
    val server = sharedServer
    val maxFileBytes = 20 * 1024 * 1024

    val headersByMime = mapOf(
        "image/jpeg" to "\u00ff\u00d8\u00ff\u00e0",
        "image/png" to "\u0089PNG\r\n\u001a\n",
        "application/pdf" to "%PDF-1.7",
    )
    for ((mime, header) in headersByMime) {
        test("a file of type $mime downloads unchanged") {
            val property = server.signUp().createProperty()
            val file = buildFile(200_000, header)
            val document = property.createDocument(file, mime)
            property.uploadFile(document, file).shouldHaveStatus(204)

            val response = property.downloadFile(document)

            computeSha256(response.bytes) shouldBe computeSha256(file)
            response.getHeader("Content-Type") shouldBe mime
            response.getHeader("Content-Length") shouldBe "200000"
        }
    }

    test("a download is an attachment that no cache may store") {
        val property = server.signUp().createProperty()

        val response = property.downloadFile(property.createUploadedDocument())

        response.getHeader("Content-Disposition") shouldBe "attachment"
        response.getHeader("Cache-Control") shouldBe "no-store"
    }

    test("a repeated upload leaves one file, at users/{userId}/docs/{documentId}") {
        val user = server.signUp()
        val property = user.createProperty()
        val document = property.createUploadedDocument()

        property.uploadFile(document).shouldHaveStatus(204)

        user.listFiles() shouldBe listOf("users/${user.id}/docs/${document.id}")
    }

    test("a stored file is readable by the server's user only") {
        val user = server.signUp().apply { createProperty().createUploadedDocument() }

        val path = server.filesDirectory.resolve(user.listFiles().single()).toPath()

        PosixFilePermissions.toString(Files.getPosixFilePermissions(path)) shouldBe "rw-------"
    }

    test("a file of exactly 20 MB is accepted") {
        val property = server.signUp().createProperty()
        val file = buildFile(maxFileBytes)

        val document = property.createUploadedDocument(file)

        computeSha256(property.downloadFile(document).bytes) shouldBe computeSha256(file)
    }

    test("a file over 20 MB is refused before its body is sent") {
        val property = server.signUp().createProperty()
        val route = "PUT /documents/${property.createDocument().id}"

        property.client.openRequest(route, "Content-Length" to maxFileBytes + 1).readStatus() shouldBe 413
    }

    val mismatches = listOf(
        Triple("an empty file", ByteArray(0), "sizeBytes"),
        Triple("a shorter file", buildFile().copyOf(999), "sizeBytes"),
        Triple("a longer file", buildFile().copyOf(1_001), "sizeBytes"),
        Triple("a file with other content", buildFile(header = "%PDF-1.4"), "sha256"),
    )
    for ((description, file, field) in mismatches) {
        test("$description is refused and not stored") {
            val user = server.signUp()
            val property = user.createProperty()

            property.uploadFile(property.createDocument(), file).shouldHaveError(400, "file_mismatch", field)

            (user.listFiles() + server.listTemporaryFiles()).shouldBeEmpty()
        }
    }

    test("the type is checked by the first bytes") {
        val property = server.signUp().createProperty()
        val html = buildFile(header = "<html>")

        property.uploadFile(property.createDocument(html), html).shouldHaveError(400, "file_mismatch", "mime")
    }

    test("a refused upload does not replace the stored file") {
        val property = server.signUp().createProperty()
        val document = property.createUploadedDocument()

        property.uploadFile(document, buildFile(header = "%PDF-1.4")).shouldHaveStatus(400)

        property.downloadFile(document).bytes shouldBe buildFile()
    }

    test("an interrupted upload leaves no file") {
        val user = server.signUp()
        val file = buildFile(500_000)

        server.startPausedUpload(user.client, user.createProperty().createDocument(file), file).close()

        waitUntil { server.listTemporaryFiles().isEmpty() }
        user.listFiles().shouldBeEmpty()
    }

    test("the cleanup job does not remove an upload in progress") {
        val property = server.signUp().createProperty()
        val file = buildFile(500_000)
        val upload = server.startPausedUpload(property.client, property.createDocument(file), file)

        server.runCleanup()

        upload.finishUpload() shouldBe 204
    }

    test("an upload in progress does not block the account's other writes") {
        val property = server.signUp().createProperty()
        val file = buildFile(500_000)
        val upload = server.startPausedUpload(property.client, property.createDocument(file), file)

        property.pushRows(property.buildChild("expenses")).shouldHaveStatus(200)

        upload.finishUpload() shouldBe 204
    }

    test("an upload requires its row") {
        val property = server.signUp().createProperty()

        property.uploadFile(property.buildChild("documents")).shouldHaveError(404, "unknown_document")
    }

    test("an edit cannot change a document's size, type or hash") {
        val property = server.signUp().createProperty()
        val document = property.createUploadedDocument()

        for (change in listOf("sizeBytes" to 5, "mime" to "image/png", "sha256" to "1".repeat(64))) {
            property.pushRows(document.createEdit(change)).refusedFields shouldBe listOf(change.first)
        }
    }
})
