package homebasis.documents

import homebasis.support.buildFile
import homebasis.support.cursor
import homebasis.support.getRows
import homebasis.support.sharedServer
import homebasis.support.startPausedUpload
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe

class DocumentDeletionTest : FunSpec({
    test("DELETE removes the file and syncs a tombstone") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val document = property.createUploadedDocument()
        val cursor = property.pullRows().cursor

        property.deleteDocument(document).shouldHaveStatus(204)

        user.listFiles().shouldBeEmpty()
        property.pullRows(cursor).getRows("documents").single().fields["deleted"].booleanValue() shouldBe true
    }

    test("a repeated DELETE changes nothing") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createUploadedDocument().also(property::deleteDocument)
        val cursor = property.pullRows().cursor

        property.deleteDocument(document).shouldHaveStatus(204)

        property.pullRows().cursor shouldBe cursor
    }

    test("a tombstone or an erasure in a batch removes the file") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val tombstone = property.createUploadedDocument().createEdit("deleted" to true)

        property.saveRows(tombstone, property.createUploadedDocument().createErasure())

        user.listFiles().shouldBeEmpty()
    }

    test("a later edit does not restore a deleted document") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createUploadedDocument()
        property.saveRows(document.createEdit("deleted" to true))

        property.saveRows(document.createEdit("name" to "Renamed", delaySeconds = 3_600))

        property.downloadFile(document).shouldHaveError(410, "document_deleted")
        property.listRows("conflicts").shouldBeEmpty()
    }

    test("an upload that starts after the deletion is refused") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createDocument().also(property::deleteDocument)

        property.uploadFile(document).shouldHaveError(410, "document_deleted")
    }

    test("an upload that ends after the deletion is discarded") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val file = buildFile(500_000)
        val document = property.createDocument(file)
        val upload = sharedServer.startPausedUpload(user.client, document, file)

        property.deleteDocument(document)

        upload.finishUpload() shouldBe 410
        user.listFiles().shouldBeEmpty()
    }
})
