package homebasis.documents

import homebasis.support.TestUser
import homebasis.support.buildFile
import homebasis.support.cursor
import homebasis.support.getTexts
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe
import io.kotest.matchers.shouldNotBe

class MissingFilesTest : FunSpec({
    fun removeStoredFile(user: TestUser) = sharedServer.filesDirectory.resolve(user.listFiles().single()).delete()

    test("a document is listed as missing until it is uploaded") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createDocument()
        property.pullRows().body.getTexts("missingFiles") shouldBe listOf(document.id)

        property.uploadFile(document)

        property.pullRows().body.getTexts("missingFiles").shouldBeEmpty()
    }

    test("an upload changes the cursor, so that other devices pull") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createDocument()
        val cursor = property.pullRows().cursor

        property.uploadFile(document)

        property.pullRows().cursor shouldNotBe cursor
    }

    test("a full pull lists a file that the store has lost") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val document = property.createUploadedDocument()

        removeStoredFile(user)

        property.pullRows().body.getTexts("missingFiles") shouldBe listOf(document.id)
    }

    test("a failed download reports the lost file to the other devices") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val document = property.createUploadedDocument()
        val cursor = property.pullRows().cursor
        removeStoredFile(user)

        property.downloadFile(document).shouldHaveError(404, "file_missing")

        val response = property.pullRows(cursor)
        response.cursor shouldNotBe cursor
        response.body.getTexts("missingFiles") shouldBe listOf(document.id)
    }

    test("a truncated file is not served") {
        val user = sharedServer.signUp()
        val property = user.createProperty()
        val document = property.createUploadedDocument()

        sharedServer.filesDirectory.resolve(user.listFiles().single()).writeBytes(buildFile().copyOf(500))

        property.downloadFile(document).shouldHaveError(404, "file_missing")
    }
})
